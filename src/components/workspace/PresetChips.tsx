import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { choosePreset } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import { Chip } from '@/src/components/common/Chip';
import { Dialog } from '@/src/components/common/Dialog';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { IconButton } from '@/src/components/common/RoundButton';
import { Tappable } from '@/src/components/common/Tappable';
import { useSize } from '@/src/hooks/useSize';
import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { selectionHaptic } from '@/src/utils/haptics';
import { PRESET_IDS, PRESETS, type PresetId } from 'audio-engine';

import { useDiagnosis, useOpenProject } from './OpenProject';

interface PresetChoice {
  /** `null` where the sliders were set by hand. */
  chosen: PresetId | null;
  disabled: boolean;
  onChoose: (presetId: PresetId) => void;
}

function Chips({ chosen, disabled, onChoose }: PresetChoice): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [{ width }, onLayout] = useSize();
  const [centres, setCentres] = useState<Partial<Record<PresetId, number>>>({});
  const centre = chosen && centres[chosen];
  useEffect(() => {
    if (centre) scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
    // A screen that was covered is laid out again as it returns, and only then can it scroll.
  }, [centre, centres, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="Preset"
      onLayout={onLayout}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {PRESET_IDS.map((id) => (
        <Chip
          key={id}
          title={PRESETS[id].name}
          chosen={id === chosen}
          accessibilityHint={PRESETS[id].purpose}
          disabled={disabled}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentres((all) => ({ ...all, [id]: layout.x + layout.width / 2 }))
          }
          onPress={() => onChoose(id)}
        />
      ))}
    </ScrollView>
  );
}

/** All six with what each is for, since a phone shows only three or four chips and a tap on one renders it. */
function PresetGuide({ chosen, disabled, onChoose }: PresetChoice): ReactElement {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton symbol="info" label="All presets" onPress={() => setOpen(true)} style={styles.all} />
      <Dialog visible={isOpen} title="Presets" onClose={close}>
        <View role="radiogroup" aria-label="All presets">
          {PRESET_IDS.map((id) => (
            <Tappable
              key={id}
              role="radio"
              aria-checked={id === chosen}
              disabled={disabled}
              style={[styles.entry, { borderColor: palette.hairline }]}
              onPress={() => {
                close();
                onChoose(id);
              }}
            >
              <View style={styles.words}>
                <Label look="strong">{PRESETS[id].name}</Label>
                <Label look="footnote" color="mutedInk">
                  {PRESETS[id].purpose}
                </Label>
              </View>
              {id === chosen && <Icon name="tick" size={20} color="blue" />}
            </Tappable>
          ))}
        </View>
        <Button kind="plain" title="Close" onPress={close} />
      </Dialog>
    </>
  );
}

export function PresetChips(): ReactElement {
  const { project, chain } = useOpenProject();
  const choice: PresetChoice = {
    chosen: chain.source === 'manual' ? null : project.presetId,
    disabled: !useDiagnosis()?.canMaster,
    onChoose: (presetId) => {
      selectionHaptic();
      void choosePreset(project.id, presetId);
    },
  };
  return (
    <View style={styles.row}>
      <PresetGuide {...choice} />
      <Chips {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  scroller: { flexGrow: 0 },
  chips: { paddingLeft: 4, paddingRight: GUTTER, gap: 8 },
  all: { marginLeft: 6 },
  entry: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 9,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
