import { useReducer, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PanelChip } from './PanelChip';
import type { PanelSection } from './panelControls';
import { PANEL_COLORS, STRIP_HEIGHT, STRIP_LABEL } from './panelTheme';

/** A strip below the app. Opening it makes the app shorter instead of covering it. */
export function SimulatorPanel({ sections }: { sections: PanelSection[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // The fakes hold the state of the switches.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const activeLabels = sections
    .flatMap(({ controls }) => controls)
    .filter((control) => control.isOn?.())
    .map(({ label }) => label);

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.panel}>
      <Pressable
        role="button"
        aria-label={STRIP_LABEL}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.strip}
      >
        <Text style={styles.title}>
          {isOpen ? '▼' : '▲'} {STRIP_LABEL}
        </Text>
        <Text numberOfLines={1} style={styles.summary}>
          {activeLabels.join(' · ')}
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView contentContainerStyle={styles.sections}>
          {sections.map(({ title, controls }) => (
            <View key={title} style={styles.section}>
              <Text style={styles.title}>{title}</Text>
              <View style={styles.chips}>
                {controls.map((control) => (
                  <PanelChip
                    key={control.label}
                    label={control.label}
                    isOn={control.isOn?.()}
                    onPress={() => {
                      control.onPress();
                      forceRender();
                    }}
                  />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%', backgroundColor: PANEL_COLORS.background },
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
  },
  title: { fontSize: 12, fontWeight: 'bold', color: PANEL_COLORS.text },
  summary: { flex: 1, fontSize: 12, textAlign: 'right', color: PANEL_COLORS.accent },
  sections: { gap: 12, paddingHorizontal: 12, paddingBottom: 12 },
  section: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
