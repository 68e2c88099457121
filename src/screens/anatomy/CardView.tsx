import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/components/theme';
import type { AnatomyCard, CardTarget } from '@/domain/anatomy/card';
import type { AnatomyInput } from '@/domain/anatomy/describeSound';
import { bindUnits } from '@/domain/anatomy/wording';
import type { ParameterValues } from '@/domain/patch/patch';

import { CardThumbnail } from './CardThumbnail';
import type { Comparison, HearWithout } from './hearWithout';
import { HearWithoutButton } from './HearWithoutButton';

interface CardViewProps {
  card: AnatomyCard;
  input: AnatomyInput;
  params: ParameterValues;
  /** Set while this card's part is being compared. */
  phase: Comparison['phase'] | undefined;
  hearWithout: HearWithout;
  onGoToControl: (target: CardTarget) => void;
}

export const CardView = memo(function CardView({
  card,
  input,
  params,
  phase,
  hearWithout,
  onGoToControl,
}: CardViewProps): ReactElement {
  const { ruleId, partName, title, body, picture, target } = card;
  const linkLabel = target === 'tuning' ? 'Go to tuning' : 'Go to control';
  return (
    <Card
      testID={`anatomy-card-${ruleId}`}
      style={[
        styles.card,
        picture.kind === 'silence' && styles.silence,
        picture.kind === 'noEffect' && styles.noEffect,
      ]}
    >
      <View style={styles.content}>
        <CardThumbnail picture={picture} params={params} tuning={input.tuning} />
        <View style={styles.text}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {bindUnits(body)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {card.bypass ? (
          <HearWithoutButton input={input} card={card} phase={phase} hearWithout={hearWithout} />
        ) : (
          <Text variant="label" color="textTertiary" numberOfLines={1} style={styles.partName}>
            {partName}
          </Text>
        )}
        <Touchable
          label={`${linkLabel}: ${partName}`}
          testID={`go-to-control-${ruleId}`}
          style={styles.link}
          onPress={() => onGoToControl(target)}
        >
          <Text variant="button" color="accent">
            {linkLabel}
          </Text>
          <Icon glyph={ChevronRight} size={16} color="accent" />
        </Touchable>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, paddingBottom: 10 },
  silence: { backgroundColor: colors.dangerSurface },
  noEffect: { backgroundColor: colors.accentSurface },
  content: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  partName: { flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
