import type { RosterBoxer } from '@boxing/core/schemas/club';
import { fullName } from '@boxing/core/wording/boxing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CLUB_KEY } from '../../hooks/club';
import { useWrite } from '../../hooks/useWrite';
import { http } from '../../services/http';
import { queryClient } from '../../services/queryClient';
import { Button, Confirm } from '../kit';

export function RemoveAthlete({
  boxer,
  onRemoved,
}: {
  boxer: RosterBoxer;
  onRemoved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const act = boxer.deletable ? 'delete' : 'hide';
  const { run, pending } = useWrite(() => http.delete(`/roster/${boxer.id}`), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLUB_KEY }),
  });

  async function remove(): Promise<void> {
    const removed = await run();
    setAsking(false);
    if (removed) onRemoved();
  }

  return (
    <>
      <Button
        writes
        variant="danger"
        icon="person-remove"
        title={t(`coach.roster.${act}`)}
        onPress={() => setAsking(true)}
      />
      <Confirm
        danger
        writes
        visible={asking}
        busy={pending}
        icon="person-remove"
        title={`${t(`coach.roster.${act}`)}?`}
        text={t(`coach.roster.${act}Text`, { name: fullName(boxer) })}
        confirmTitle={t(boxer.deletable ? 'common.delete' : 'coach.roster.hideConfirm')}
        onConfirm={() => void remove()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
