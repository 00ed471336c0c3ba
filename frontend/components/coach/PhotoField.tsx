import { PHOTO_LIMITS } from '@boxing/core/club-limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { Banner, Button, Card, IconButton, Text } from '../kit';
import { useLook } from '../theme';
import { RosterPhoto } from './RosterPhoto';

export function PhotoField({ draft: { photos, problem, pick, drop } }: { draft: PhotoDraft }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const problems = {
    refused: t('coach.photos.refused'),
    too_large: t('coach.photos.tooLarge', { replace: PHOTO_LIMITS }),
    not_an_image: t('errors.code.not_an_image'),
  };
  return (
    <Card style={tw`gap-3`}>
      <Text variant="label">{t('coach.photos.title')}</Text>
      {photos.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {photos.map(({ id, url }, index) => (
            <View key={id}>
              <RosterPhoto url={url} size={116} />
              <IconButton
                icon="delete-outline"
                label={t('coach.photos.remove', { number: index + 1 })}
                onPress={() => drop(id)}
                style={tw`absolute bottom-1 right-1`}
              />
            </View>
          ))}
        </View>
      )}
      {problem && <Banner icon="image" text={problems[problem]} />}
      {photos.length < PHOTO_LIMITS.perBoxer && (
        <Button
          small
          variant="tinted"
          icon="add-photo-alternate"
          title={t('coach.photos.add')}
          onPress={() => void pick()}
        />
      )}
      <Text variant="small" color="quiet">
        {t('coach.photos.hint')}
      </Text>
    </Card>
  );
}
