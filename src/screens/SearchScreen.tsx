import { PLACE_QUERY_MAX, placeSearchRequestSchema } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { SubscriptionRow } from '../features/paywall/PaywallRows';
import { SavedPlaces } from '../features/saved/SavedPlaces';
import { Suggestions } from '../features/search/Suggestions';
import { t } from '../i18n';
import { choosePlace, type NamedPoint, resetToGps } from '../store/chosenPlace';
import { useIsSubscriber } from '../store/tier';
import { ActionButton } from '../ui/ActionButton';
import { TextField } from '../ui/Field';
import { Page } from '../ui/Page';
import { RowList } from '../ui/Rows';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const request = v.safeParse(placeSearchRequestSchema, { query: text });
  const choose = (place: NamedPoint | null): void => {
    if (place === null) resetToGps(true);
    else choosePlace(place);
    navigation.goBack();
  };
  // A subscription can run out while this screen is open.
  if (!useIsSubscriber()) {
    return (
      <Page testID="search.screen">
        <RowList>
          <SubscriptionRow />
        </RowList>
      </Page>
    );
  }
  return (
    <Page testID="search.screen">
      <TextField
        label={t('search.label')}
        hint={t('search.hint')}
        value={text}
        onChangeText={setText}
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
