import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationSearchResults } from '@/components/geocoding/LocationSearchResults';
import { BackButton, Column, ListRow, Row, RowGroup, Screen, SearchField } from '@/components/ui';
import { useCloseWithResult } from '@/hooks/screenResult';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { locationResults, useLocationPicker } from '@/hooks/useLocationPicker';
import type { ScreenProps } from '@/navigation/types';
import { sizes, spacing } from '@/theme';

export function LocationSearchScreen({ route }: ScreenProps<'LocationSearch'>): ReactNode {
  const { requestId, origin, pickerTitle } = route.params;
  const { bottom } = useSafeAreaInsets();
  const closeWithLocation = useCloseWithResult(locationResults, requestId);
  const pickLocation = useLocationPicker();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  async function chooseOnMap(title: string): Promise<void> {
    const location = await pickLocation({ title, initialPosition: origin });
    if (location) closeWithLocation(location);
  }

  return (
    <Screen>
      <Row gap="xs" style={styles.header}>
        <BackButton />
        <Column isFlexible>
          <SearchField autoFocus placeholder="Search places" value={text} onChangeText={setText} />
        </Column>
      </Row>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        {pickerTitle !== undefined && (
          <RowGroup>
            <ListRow icon="map-outline" title="Choose on the map" onPress={() => chooseOnMap(pickerTitle)} />
          </RowGroup>
        )}
        <LocationSearchResults query={query} origin={origin} onSelect={closeWithLocation} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
