export type CoachParams = { Club: undefined; Athlete: { id?: string }; Entry: undefined };
