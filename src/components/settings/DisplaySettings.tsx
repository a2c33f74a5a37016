import type { ReactNode } from 'react';
import { unitSegments } from '@/components/account/ProfileFields';
import { Card, Column, Field, SegmentedControl, type Segment } from '@/components/ui';
import { useAccountSettings } from '@/hooks/account';
import { usePreferencesStore, type ThemePreference } from '@/store/preferences.store';

const themeSegments: Segment<ThemePreference>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySettings(): ReactNode {
  const { user, changeSettings } = useAccountSettings();
  const themePreference = usePreferencesStore((state) => state.theme);
  return (
    <Card>
      <Column gap="md">
        <Field
          label="Units"
          hint={user.unit === 'km' ? 'Speed in km/h, altitude in metres' : 'Speed in mph, altitude in feet'}
        >
          <SegmentedControl segments={unitSegments} value={user.unit} onChange={(unit) => changeSettings({ unit })} />
        </Field>
        <Field label="Theme">
          <SegmentedControl
            segments={themeSegments}
            value={themePreference}
            onChange={(theme) => usePreferencesStore.setState({ theme })}
          />
        </Field>
      </Column>
    </Card>
  );
}
