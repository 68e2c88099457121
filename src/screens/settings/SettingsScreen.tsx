import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { MenuRow } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/Overlay';
import { PageTitle } from '@/components/common/PageTitle';
import { spacing } from '@/components/theme';

import { BackupSection } from './BackupSection';
import { InstrumentSettings } from './InstrumentSettings';
import { LicensesSheet } from './LicensesSheet';
import { MidiInputsSection } from './MidiInputsSection';
import { SettingsSection } from './SettingsSection';

function AboutSection(): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <SettingsSection title="About">
      <MenuRow
        id="licenses"
        label="Open-source licenses"
        icon={ScrollText}
        onPress={() => openSheet((close) => <LicensesSheet onClose={close} />)}
      />
    </SettingsSection>
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useLayoutClass();
  const appSections = (
    <>
      <BackupSection />
      <AboutSection />
    </>
  );
  return (
    <View testID="settings-screen" style={styles.fill}>
      <PageTitle title="Settings" onBack={() => navigation.goBack()} />
      <ScrollView testID="settings-scroll" contentContainerStyle={[styles.content, isWide && styles.columns]}>
        <View style={[styles.column, isWide && styles.fill]}>
          <MidiInputsSection />
          {isWide && appSections}
        </View>
        <View style={[styles.column, isWide && styles.fill]}>
          <InstrumentSettings />
          {!isWide && appSections}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  columns: { flexDirection: 'row' },
  column: { gap: spacing.lg },
});
