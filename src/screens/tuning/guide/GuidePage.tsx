import { LegendList } from '@legendapp/list/react-native';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { PageTitle } from '@/components/common/PageTitle';
import { renderScrollView } from '@/components/common/renderScrollView';
import { Text } from '@/components/common/Text';
import { useSize } from '@/components/common/useSize';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { createScaleRun } from '@/domain/tuning/guide/audition';
import { findBuiltInGuide } from '@/domain/tuning/guide/builtInGuides';
import { describeKeyboard, listStepFacts, type StepFacts } from '@/domain/tuning/guide/facts';
import { chooseRatios } from '@/domain/tuning/guide/intervals';
import type { Tuning } from '@/domain/tuning/tuning';

import { GuideSection } from './GuideSection';
import { IntervalCard } from './IntervalCard';
import { MappingButtons } from './MappingButtons';
import { PlayableRow, TableHeader } from './PlayableRow';
import { TuningMenu } from './TuningMenu';
import { pageStyles } from '../pageStyles';
import { TuningOverview } from '../TuningOverview';
import { useAudition } from '../useAudition';
import { UseTuningButton } from '../UseTuningButton';

interface GuidePageProps {
  tuning: Tuning;
  /** Whether the tuning is one of the user's own rows. */
  isEditable: boolean;
  onOpenGuide: (tuning: Tuning) => void;
  onBack?: () => void;
}

const MIN_WIDTH_FOR_SIDE_TEXT = 620;
/** Stays free below the wheel in a short view, which shows that the page continues. */
const VISIBLE_TEXT_HEIGHT = 56;
const MAX_DESCRIPTION_LINE_COUNT = 12;

export function GuidePage({ tuning, isEditable, onOpenGuide, onBack }: GuidePageProps): ReactElement {
  const [{ width, height }, handleLayout] = useSize();
  const { playPhrase } = useAudition();
  const guide = findBuiltInGuide(tuning.id);
  const ratios = useMemo(() => guide?.ratios ?? chooseRatios(tuning), [guide, tuning]);
  const steps = useMemo(() => listStepFacts(tuning), [tuning]);
  const [activeSteps, setActiveSteps] = useState(guide?.examplePhrase.find((chord) => chord.length > 1));

  const playStep = (step: number): void => {
    setActiveSteps([0, step]);
    playPhrase(tuning, [[0, step]]);
  };

  const hasSideText = width >= MIN_WIDTH_FOR_SIDE_TEXT;
  const introduction = guide?.character ?? tuning.description;
  const header = (
    <View style={[pageStyles.column, styles.header]}>
      <View style={hasSideText ? styles.sideBySide : styles.header}>
        <View style={hasSideText && styles.sideOverview}>
          <TuningOverview
            tuning={tuning}
            availableHeight={height - TOUCH_TARGET_SIZE - VISIBLE_TEXT_HEIGHT}
            activeSteps={activeSteps}
          />
        </View>
        <View style={[styles.header, hasSideText && pageStyles.fill]}>
          {introduction !== '' && (
            <Text numberOfLines={MAX_DESCRIPTION_LINE_COUNT} testID="guide-description">
              {introduction}
            </Text>
          )}
          {tuning.sourceFile !== null && (
            <Text variant="secondary" color="textSecondary">
              Imported from {tuning.sourceFile}
            </Text>
          )}
          <Button
            label="Hear the scale"
            icon={Play}
            testID="guide-play-scale"
            onPress={() => playPhrase(tuning, createScaleRun(tuning))}
          />
        </View>
      </View>
      {guide?.caveat !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {guide.caveat}
        </Text>
      )}
      <IntervalCard tuning={tuning} ratios={ratios} onPlay={setActiveSteps} />
      {guide && <GuideSection title="Good for" text={guide.suitableMusic} />}
      {guide && (
        <GuideSection title="Try this" text={guide.exercise}>
          <Button
            label="Hear it"
            icon={Play}
            testID="guide-play-example"
            onPress={() => playPhrase(tuning, guide.examplePhrase)}
          />
        </GuideSection>
      )}
      <GuideSection title="On a MIDI keyboard" text={describeKeyboard(tuning)} testID="guide-keyboard">
        <MappingButtons tuning={tuning} isEditable={isEditable} onCopy={onOpenGuide} />
      </GuideSection>
      <TableHeader title={`Every step above ${tuning.labels[0]}`} columnTitles={['Cents', '± 12-TET']} />
    </View>
  );

  const renderStep = ({ item }: { item: StepFacts }): ReactElement => (
    <View style={[pageStyles.column, styles.stepRow]}>
      <PlayableRow
        title={item.label}
        detail={item.ratio}
        values={[item.centsText, item.offsetText]}
        label={`Play ${item.label}, ${item.centsText}, ${item.offsetText} from 12-TET`}
        isActive={activeSteps?.length === 2 && activeSteps[1] === item.step}
        testID={`guide-step-${item.step}`}
        onPress={() => playStep(item.step)}
      />
    </View>
  );

  return (
    <View testID="tuning-guide" style={pageStyles.fill} onLayout={handleLayout}>
      <PageTitle title={tuning.name} onBack={onBack}>
        {isEditable && <TuningMenu tuning={tuning} onDeleted={onBack} />}
        <UseTuningButton tuning={tuning} />
      </PageTitle>
      {width > 0 && (
        <LegendList
          data={steps}
          extraData={renderStep}
          keyExtractor={({ step }) => String(step)}
          renderItem={renderStep}
          getFixedItemSize={() => TOUCH_TARGET_SIZE}
          recycleItems
          renderScrollComponent={renderScrollView}
          ListHeaderComponent={header}
          style={pageStyles.fill}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  sideOverview: { width: '52%' },
  stepRow: { height: TOUCH_TARGET_SIZE, overflow: 'hidden' },
  content: { paddingBottom: spacing.sm },
});
