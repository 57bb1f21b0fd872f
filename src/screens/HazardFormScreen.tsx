import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Hazard, HAZARD_TYPES, type HazardForm, hazardFormSchema } from '@paddling/contract';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { OneOf } from '../features/forms/Choices';
import { FormText } from '../features/forms/FormText';
import { startingPoint } from '../features/posting/PinField';
import { PostForm } from '../features/posting/PostForm';
import { t } from '../i18n';
import { HAZARDS } from '../services/backend/posts';

type Props = StaticScreenProps<{ hazard: Hazard } | undefined>;

export function HazardFormScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const hazard = route.params?.hazard;
  const form = useForm<HazardForm>({
    resolver: valibotResolver(hazardFormSchema),
    defaultValues: hazard ?? { ...startingPoint(), type: undefined, description: '' },
  });
  const showDetail = (saved: Hazard): void =>
    navigation.dispatch(StackActions.popTo('HazardDetail', { hazard: saved }));
  return (
    <PostForm kind={HAZARDS} form={form} post={hazard} onSaved={showDetail}>
      <Controller
        control={form.control}
        name="type"
        render={({ field, fieldState }) => (
          <OneOf
            label={t('hazards.typeLabel')}
            options={HAZARD_TYPES}
            nameOf={(type) => t(`hazards.type.${type}`)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText
        control={form.control}
        name="description"
        label={t('hazards.description')}
        hint={t('hazards.descriptionHint')}
        multiline
      />
    </PostForm>
  );
}
