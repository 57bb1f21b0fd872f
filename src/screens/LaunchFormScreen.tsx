import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Launch, type LaunchForm, launchFormSchema, WATER_TYPES } from '@paddling/contract';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { AmenityChoice } from '../features/launches/AmenityChoice';
import { OneOf } from '../features/forms/Choices';
import { FormText } from '../features/forms/FormText';
import { startingPoint } from '../features/posting/PinField';
import { PostForm } from '../features/posting/PostForm';
import { t } from '../i18n';
import { LAUNCHES } from '../services/backend/posts';

type Props = StaticScreenProps<{ launch: Launch } | undefined>;

export function LaunchFormScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const launch = route.params?.launch;
  const form = useForm<LaunchForm>({
    resolver: valibotResolver(launchFormSchema),
    defaultValues: launch ?? { ...startingPoint(), name: '', waterType: undefined, amenities: [], notes: '' },
  });
  const showDetail = (saved: Launch): void => navigation.dispatch(StackActions.popTo('LaunchDetail', { id: saved.id }));
  return (
    <PostForm kind={LAUNCHES} form={form} post={launch} onSaved={showDetail}>
      <FormText
        control={form.control}
        name="name"
        label={t('launches.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="waterType"
        render={({ field, fieldState }) => (
          <OneOf
            label={t('launches.waterType')}
            options={WATER_TYPES}
            nameOf={(type) => t(`launches.water.${type}`)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="amenities"
        render={({ field }) => <AmenityChoice value={field.value} onChange={field.onChange} />}
      />
      <FormText
        control={form.control}
        name="notes"
        label={t('launches.notes')}
        hint={t('launches.notesHint')}
        multiline
      />
    </PostForm>
  );
}
