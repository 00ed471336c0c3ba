import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Rise, Text } from '../kit';
import { useLook } from '../theme';

export function StepCard({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children: ReactNode;
}): ReactNode {
  const { tw } = useLook();
  return (
    <Rise>
      <Card variant="detail" style={tw`gap-4`}>
        <View style={tw`gap-1`}>
          <Text role="heading" aria-level={2} variant="h2">
            {title}
          </Text>
          <Text variant="small" color="quiet">
            {text}
          </Text>
        </View>
        {children}
      </Card>
    </Rise>
  );
}
