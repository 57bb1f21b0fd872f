import { PLACE_QUERY_MAX, placeSearchRequestSchema } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { SavedPlaces } from '../features/search/SavedPlaces';
import { placesQuery, Suggestions } from '../features/search/Suggestions';
import { t } from '../i18n';
import { choosePlace, resetToGps } from '../store/chosenPlace';
import type { NamedPlace } from '../store/conditions';
import { useIsSubscriber } from '../store/tier';
import { ActionButton } from '../ui/ActionButton';
import { EmptyView } from '../ui/EmptyView';
import { TextField } from '../ui/Field';
import { Page } from '../ui/Page';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const request = v.safeParse(placeSearchRequestSchema, { query: text });
  const choose = (place: NamedPlace | null): void => {
    if (place === null) resetToGps(true);
    else choosePlace(place);
    navigation.goBack();
  };
  const queryClient = useQueryClient();
  const searching = useMutation({ mutationFn: (query: string) => queryClient.fetchQuery(placesQuery(query)) });
  // Takes the first suggestion as soon as there is one. If there is none, the list says why.
  const chooseFirst = (): void => {
    if (!request.success) return;
    searching.mutate(request.output.query, {
      onSuccess: ([first]) => first && navigation.isFocused() && choose(first),
    });
  };
  const changeText = (typed: string): void => {
    searching.reset();
    setText(typed);
  };
  // A subscription can run out while this screen is open.
  if (!useIsSubscriber()) {
    return (
      <Page testID="search.screen">
        <EmptyView icon="lock-outline" title={t('search.endedTitle')} body={t('search.endedBody')}>
          <ActionButton label={t('search.plans')} onPress={() => navigation.navigate('Paywall')} />
        </EmptyView>
      </Page>
    );
  }
  return (
    <Page testID="search.screen">
      <TextField
        label={t('search.label')}
        hint={t('search.hint')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={chooseFirst}
        maxLength={PLACE_QUERY_MAX}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
      />
      {request.success && <Suggestions query={request.output.query} onChoose={choose} />}
      <ActionButton look="outlined" label={t('search.useGps')} onPress={() => choose(null)} />
      <SavedPlaces onChoose={choose} />
    </Page>
  );
}
