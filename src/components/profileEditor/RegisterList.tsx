import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { LAYOUT_DELAY_MS } from '../../hooks/useScrollPastHeader';
import { createRegisterMatcher } from '../../models/profiles/registerSearch';
import type { RegisterDef } from '../../models/schema/register';
import { getQualifiedName } from '../../models/values/registerDisplay';
import type { RegisterListState } from '../../reducers/registerListReducer';
import { CardList } from '../common/CardList';
import { Section } from '../form/Section';
import { RegisterListRow, type RegisterHandlers } from './RegisterListRow';
import { UndoBar } from './UndoBar';

interface Props extends RegisterHandlers {
  list: RegisterListState;
  /** They are hidden during a search, so that the matches are above the keyboard. */
  profileFields: ReactNode;
}

export function RegisterList({ list, profileFields, ...handlers }: Props): ReactElement {
  const { registers, query, movingRegister, highlight } = list;
  const { clock } = useServices();
  const { addressNotation } = useSettings();
  const listRef = useRef<FlashListRef<RegisterDef>>(null);
  const deferredQuery = useNextFrameValue(query);
  // Closing the search is not deferred, so that a new register is in the list when it is scrolled to.
  const appliedQuery = query === null ? null : deferredQuery;
  const matches = useMemo(
    () => registers.filter(createRegisterMatcher(appliedQuery ?? '', addressNotation)),
    [registers, appliedQuery, addressNotation],
  );
  const isFiltered = matches.length < registers.length;
  const deletedRegister = list.deletions.at(-1)?.register;

  useEffect(() => listRef.current?.scrollToTop(), [appliedQuery]);

  const scrollToRegister = useEffectEvent(async (registerId: string) => {
    const index = matches.findIndex(({ id }) => id === registerId);
    // A long scroll aims at an estimated offset, and measures the rows around it for the second one.
    await listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    await listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (highlight) {
      return clock.setTimer(() => void scrollToRegister(highlight.id), LAYOUT_DELAY_MS);
    }
  }, [clock, highlight]);

  const emptyHint = isFiltered
    ? 'No label, address or description matches. Try fewer words.'
    : 'Add a register for each value that you want to watch.';
  return (
    <View style={styles.fill}>
      <CardList
        ref={listRef}
        data={matches}
        keyExtractor={({ id }) => id}
        header={
          <>
            <View style={query === null ? styles.fields : styles.hidden}>{profileFields}</View>
            <Section
              icon="format-list-bulleted"
              title={`Registers (${isFiltered ? `${matches.length} of ` : ''}${registers.length})`}
              description={matches.length === 0 ? emptyHint : undefined}
            />
          </>
        }
        renderCard={(register, index) => (
          <RegisterListRow
            register={register}
            index={isFiltered ? null : index}
            registerCount={registers.length}
            isHighlighted={register.id === (movingRegister ?? highlight)?.id}
            isMoveTarget={movingRegister !== null}
            {...handlers}
          />
        )}
      />
      {deletedRegister && (
        <UndoBar
          key={deletedRegister.id}
          text={`Deleted ${getQualifiedName(deletedRegister, addressNotation)}`}
          onUndo={() => handlers.dispatch({ type: 'undoDeletion' })}
          onTimeout={() => handlers.dispatch({ type: 'clearDeletions' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { gap: 12 },
  hidden: { display: 'none' },
});
