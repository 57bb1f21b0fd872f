import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { photoAddress } from '../../services/backend/browse';
import { SPACE } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Photo } from './Photo';
import type { PhotoDraft } from './usePhotoDraft';

type Props = { draft: PhotoDraft; isPostHidden: boolean };

export function PhotosField({ draft, isPostHidden }: Props): ReactElement {
  const { photos, max, room, isRefused, isPicking, problem, pick, remove } = draft;
  const shown = [
    ...photos.kept.map((address) => ({ address, uri: photoAddress(address), isWithheld: isPostHidden })),
    ...photos.added.map((address) => ({ address, uri: address, isWithheld: false })),
  ];
  return (
    <Field
      label={t('photos.label', { count: max })}
      hint={t(isRefused ? 'photos.refused' : 'photos.hint')}
      error={problem}
    >
      {shown.length > 0 && (
        <View style={styles.grid}>
          {shown.map(({ address, ...photo }, index) => (
            <View key={address} style={styles.tile}>
              <Photo {...photo} number={index + 1} />
              <View style={styles.corner}>
                <IconButton
                  icon="close"
                  label={t('photos.remove', { number: index + 1 })}
                  onPress={() => remove(address)}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      {room > 0 && !isRefused && (
        <ActionButton look="outlined" label={t('photos.add')} busy={isPicking} onPress={pick} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.sm },
  tile: { width: '48.5%' },
  corner: { position: 'absolute', top: 0, right: 0 },
});
