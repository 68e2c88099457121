import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/components/theme';

import { loadLicenseCatalog, type LicenseNotice } from './licenseCatalog';

function LicenseRow({ notice, terms }: { notice: LicenseNotice; terms: string }): ReactElement {
  const { name, license, copyright } = notice;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.notice}>
      <Touchable
        label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        testID={`license-${name}`}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text style={styles.name}>{name}</Text>
        <Text variant="secondary" color="textTertiary">
          {license}
        </Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={16} color="textTertiary" />
      </Touchable>
      {isExpanded && (
        <Text variant="secondary" color="textSecondary" selectable style={styles.terms}>
          {`${copyright}\n\n${terms}`.trim()}
        </Text>
      )}
    </View>
  );
}

export function LicensesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { notices, terms } = loadLicenseCatalog();
  return (
    <Sheet title="Open-source licenses" testID="licenses" onClose={onClose}>
      <View>
        {notices.map((notice) => (
          <LicenseRow key={notice.name} notice={notice} terms={terms[notice.termsIndex]} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  terms: { paddingBottom: spacing.md },
});
