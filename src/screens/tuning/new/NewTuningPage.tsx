import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { PageTitle } from '@/components/common/PageTitle';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useToast } from '@/components/common/Toast';
import { spacing } from '@/components/theme';
import { normalizeName } from '@/domain/name';
import { INITIAL_DRAFT, isDraftEdited, type TuningDraft } from '@/domain/tuning/draft';
import { createScaleRun } from '@/domain/tuning/guide/audition';
import { validateTuningName } from '@/domain/tuning/tuningName';
import { useServices } from '@/session/instrument';
import { useLibrary } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';
import { insertTuning } from '@/storage/tunings';

import { DraftFields } from './DraftFields';
import { FormScrollView } from './FormScrollView';
import { useDraftPreview } from './useDraftPreview';
import { pageStyles } from '../pageStyles';
import { TuningOverview } from '../TuningOverview';
import { useAudition } from '../useAudition';

export interface TuningForm {
  /** Empty to take the suggested name. */
  name: string;
  draft: TuningDraft;
}

export const INITIAL_FORM: TuningForm = { name: '', draft: INITIAL_DRAFT };

const KINDS = [
  { value: 'equal', label: 'Equal' },
  { value: 'harmonics', label: 'Harmonics' },
  { value: 'typed', label: 'Pitches' },
] as const;

interface NewTuningPageProps {
  form: TuningForm;
  onChange: (form: TuningForm) => void;
  onClose: () => void;
}

export function NewTuningPage({ form, onChange, onClose }: NewTuningPageProps): ReactElement {
  const { name, draft } = form;
  const { createUuid } = useServices();
  const library = useLibrary();
  const { setTuning } = useSessionActions();
  const showToast = useToast();
  const { playPhrase } = useAudition();
  const { tuning, error } = useDraftPreview(draft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const nameError = name.trim() === '' ? null : validateTuningName(name);

  const changeDraft = (changes: Partial<TuningDraft>): void =>
    onChange({ name, draft: { ...draft, ...changes } });
  const closeForm = (): void => {
    onChange(INITIAL_FORM);
    onClose();
  };
  const handleBack = (): void => {
    if (name !== '' || isDraftEdited(draft)) setIsConfirmingDiscard(true);
    else closeForm();
  };
  const saveTuning = (): void => {
    if (tuning === null) return;
    const savedTuning = { ...tuning, id: createUuid(), name: normalizeName(name) || tuning.name };
    // The shell reports a failed write, and the form keeps its text.
    if (!library.write((database) => insertTuning(database, savedTuning))) return;
    setTuning(savedTuning);
    showToast({ message: `Saved “${savedTuning.name}”` });
    closeForm();
  };

  return (
    <View testID="new-tuning-page" style={pageStyles.fill}>
      <PageTitle title="New tuning" onBack={handleBack}>
        <Button
          label="Add to list"
          variant="link"
          disabled={error !== null || nameError !== null}
          testID="draft-save"
          onPress={saveTuning}
        />
      </PageTitle>
      <FormScrollView isEndPinned={nameError !== null && error === null}>
        <Segmented
          label="Kind of tuning"
          options={KINDS}
          value={draft.kind}
          testID="draft-kind"
          onChange={(kind) => changeDraft({ kind })}
        />
        <DraftFields draft={draft} error={error} onChange={(field, text) => changeDraft({ [field]: text })} />
        {tuning && (
          <Card testID="draft-preview" style={styles.preview}>
            <TuningOverview tuning={tuning} />
            <View style={pageStyles.row}>
              <Text variant="secondary" color="textSecondary" style={pageStyles.fill}>
                {error
                  ? 'The keys play your last valid version.'
                  : 'The keys play this tuning as you edit it.'}
              </Text>
              <Button
                label="Hear the scale"
                icon={Play}
                testID="draft-play"
                onPress={() => playPhrase(tuning, createScaleRun(tuning))}
              />
            </View>
          </Card>
        )}
        <TextField
          label="Name"
          placeholder={tuning?.name}
          value={name}
          error={nameError}
          isNoteAbove
          enterKeyHint="done"
          testID="draft-name"
          onChangeText={(text) => onChange({ name: text, draft })}
        />
      </FormScrollView>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this tuning?"
          message="You haven’t added it to your list yet."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          testID="draft-discard"
          onConfirm={closeForm}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm } });
