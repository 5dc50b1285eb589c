import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { changeSettings } from '@/src/actions/settings';
import { Button } from '@/src/components/common/Button';
import { ChoiceGroup } from '@/src/components/common/ChoiceGroup';
import { Dialog } from '@/src/components/common/Dialog';
import { Icon } from '@/src/components/common/Icon';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { Screen, ScrollColumn } from '@/src/components/common/Screen';
import { SwitchRow } from '@/src/components/common/SwitchRow';
import { useSettings } from '@/src/hooks/useLibrary';
import { canSendReports } from '@/src/reports/appReports';
import type { Settings } from '@/src/storage/records';
import { messageOf } from '@/src/utils/messageOf';
import { EXPORT_FORMAT_IDS, EXPORT_FORMATS, PRESET_IDS, PRESETS } from 'audio-engine';

import { EngineCheckGroup } from './EngineCheckGroup';
import { ShortcutGroup } from './ShortcutGroup';
import { StorageGroup } from './StorageGroup';

const PRESET_CHOICES = PRESET_IDS.map((value) => ({
  value,
  label: PRESETS[value].name,
  detail: PRESETS[value].purpose,
}));
const FORMAT_CHOICES = EXPORT_FORMAT_IDS.map((value) => ({ value, label: EXPORT_FORMATS[value].label }));

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const [failure, setFailure] = useState<string | null>(null);
  const change = (patch: Partial<Settings>): void => {
    changeSettings(patch).catch((error: unknown) => setFailure(messageOf(error)));
  };

  return (
    <Screen title="Settings" grouped>
      <ScrollColumn>
        <ChoiceGroup
          title="Default preset"
          choices={PRESET_CHOICES}
          value={settings.defaultPresetId}
          onChange={(defaultPresetId) => change({ defaultPresetId })}
        />
        <ChoiceGroup
          title="Default export format"
          choices={FORMAT_CHOICES}
          value={settings.defaultFormat}
          onChange={(defaultFormat) => change({ defaultFormat })}
        />
        <StorageGroup />
        <ShortcutGroup />
        <EngineCheckGroup />
        <InsetGroup
          title="Reports"
          footnote={
            canSendReports
              ? 'Reports are the only thing that this app sends over the network.'
              : 'This copy of the app has no address for reports, so nothing is sent.'
          }
        >
          <SwitchRow
            title="Include audio in support report"
            detail="You are still asked each time."
            value={settings.includeAudioInSupport}
            onChange={(includeAudioInSupport) => change({ includeAudioInSupport })}
          />
          <SwitchRow
            title="Send crash reports"
            detail="They hold no audio, names or tags."
            value={settings.crashReports}
            onChange={(crashReports) => change({ crashReports })}
          />
          <InsetRow
            title="Support report"
            trailing={<Icon name="next" size={18} color="mutedInk" />}
            onPress={() => router.navigate('/support')}
          />
        </InsetGroup>
      </ScrollColumn>
      {failure !== null && (
        <Dialog visible title="The setting was not saved" message={failure} onClose={() => setFailure(null)}>
          <Button title="OK" onPress={() => setFailure(null)} />
        </Dialog>
      )}
    </Screen>
  );
}
