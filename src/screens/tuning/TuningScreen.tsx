import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSize } from '@/components/common/useSize';
import { colors } from '@/components/theme';
import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import type { Tuning } from '@/domain/tuning/tuning';
import { useLibraryQuery } from '@/session/useLibrary';
import { useSession, useSessionActions } from '@/session/useSession';
import { createUserTuningsQuery } from '@/storage/tunings';

import { DivisionsPage } from './guide/DivisionsPage';
import { GuidePage } from './guide/GuidePage';
import { TuningList } from './list/TuningList';
import { INITIAL_FORM, NewTuningPage } from './new/NewTuningPage';

type Page = { kind: 'guide'; tuningId: string } | { kind: 'divisions' } | { kind: 'new' };

const NO_TUNINGS: Tuning[] = [];
const MIN_SPLIT_WIDTH = 690;
/** A page that the user opened needs a pane as wide as a small phone. */
const MIN_SPLIT_WIDTH_WITH_OPEN_PAGE = 720;
const LIST_PANE_WIDTH = 360;
const MAX_PAGE_WIDTH = 760;

/** The list, and one page. A narrow screen shows the page over the list; a wide one shows both. */
export function TuningScreen(): ReactElement {
  const [{ width }, handleLayout] = useSize();
  const [listUserTunings] = useState(createUserTuningsQuery);
  const userTunings = useLibraryQuery(listUserTunings, NO_TUNINGS);
  const activeTuning = useSession((state) => state.tuning);
  const { setTuning } = useSessionActions();
  const [page, setPage] = useState<Page | null>(null);
  // The form lives here, so that opening another page from the list pane loses no typed text.
  const [form, setForm] = useState(INITIAL_FORM);

  const isSplit = width >= MIN_SPLIT_WIDTH;
  const isListCovered = page !== null && width < MIN_SPLIT_WIDTH_WITH_OPEN_PAGE;
  const closePage = (): void => setPage(null);
  const openGuide = ({ id }: Tuning): void => setPage({ kind: 'guide', tuningId: id });
  const findTuning = (id: string): Tuning | undefined =>
    findBuiltInTuning(id) ?? userTunings.find((tuning) => tuning.id === id);

  const selectTuning = (tuning: Tuning): void => {
    setTuning(tuning);
    closePage();
  };

  const renderPage = (): ReactElement => {
    if (page?.kind === 'new') return <NewTuningPage form={form} onChange={setForm} onClose={closePage} />;
    if (page?.kind === 'divisions') return <DivisionsPage onBack={closePage} />;
    const listedTuning = findTuning(page?.tuningId ?? activeTuning.id);
    const tuning = listedTuning ?? activeTuning;
    return (
      <GuidePage
        key={tuning.id}
        tuning={tuning}
        isEditable={listedTuning?.isBuiltIn === false}
        onOpenGuide={openGuide}
        onBack={page ? closePage : undefined}
      />
    );
  };

  return (
    <View testID="tuning-screen" style={styles.screen} onLayout={handleLayout}>
      {/* The covered list stays mounted to keep its scroll position and search. */}
      <View
        aria-hidden={isListCovered}
        style={[isSplit ? styles.listPane : styles.fill, isListCovered && styles.covered]}
      >
        <TuningList
          userTunings={userTunings}
          isActiveTuningListed={findTuning(activeTuning.id) !== undefined}
          onSelect={selectTuning}
          onOpenGuide={openGuide}
          onOpenDivisions={() => setPage({ kind: 'divisions' })}
          onCreate={() => setPage({ kind: 'new' })}
        />
      </View>
      {(isSplit || page !== null) && (
        <View style={isListCovered ? StyleSheet.absoluteFill : styles.pagePane}>{renderPage()}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  pagePane: { flex: 1, maxWidth: MAX_PAGE_WIDTH },
  covered: { opacity: 0, pointerEvents: 'none' },
});
