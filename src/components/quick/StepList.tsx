import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { insertElement, moveElement } from '../../models/lists/itemLists';
import { MAX_STEP_COUNT, STEP_LIMIT_MESSAGE } from '../../models/quick/messageLimits';
import {
  createNextStepDraft,
  parseStepDraft,
  type MessageDraft,
  type StepDraft,
} from '../../models/quick/quickMessageDraft';
import { createId } from '../../models/schema/id';
import type { MenuAction } from '../common/ActionMenu';
import { AppButton } from '../common/AppButton';
import { createMoveActions } from '../common/moveActions';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { StepFields } from './StepFields';
import { StepHeader } from './StepHeader';

interface Props extends Pick<MessageDraft, 'kind' | 'steps'> {
  onChange: (steps: StepDraft[]) => void;
}

/** The steps of a message, of which at most one is expanded. */
export function StepList({ kind, steps, onChange }: Props): ReactElement {
  const [expandedKey, setExpandedKey] = useState(steps.length === 1 ? steps[0].key : null);
  const { allowReservedSlaveIds } = useSettings();
  const isFull = steps.length >= MAX_STEP_COUNT;

  function insertStep(index: number, step: StepDraft): void {
    onChange(insertElement(steps, index, step));
    setExpandedKey(step.key);
  }

  function createActions(step: StepDraft, index: number): MenuAction[] {
    return [
      ...createMoveActions(index, steps.length, (offset) =>
        onChange(moveElement(steps, index, offset)),
      ),
      {
        label: 'Duplicate',
        icon: 'content-copy',
        disabled: isFull,
        onPress: () => insertStep(index + 1, { ...step, key: createId() }),
      },
      {
        label: 'Delete',
        icon: 'delete-outline',
        disabled: steps.length === 1,
        onPress: () => onChange(steps.filter((other) => other !== step)),
      },
    ];
  }

  return (
    <Section icon="format-list-numbered" title="Steps">
      {steps.map((step, index) => {
        const isExpanded = step.key === expandedKey;
        return (
          <RowGroup key={step.key}>
            <StepHeader
              title={`Step ${index + 1}`}
              step={parseStepDraft(step, kind, allowReservedSlaveIds)}
              isExpanded={isExpanded}
              actions={createActions(step, index)}
              onPress={() => setExpandedKey(isExpanded ? null : step.key)}
            />
            {isExpanded && (
              <StepFields
                kind={kind}
                step={step}
                onChange={(changes) =>
                  onChange(steps.map((other) => (other === step ? { ...step, ...changes } : other)))
                }
              />
            )}
          </RowGroup>
        );
      })}
      <AppButton
        variant="outlined"
        icon="plus"
        label={isFull ? STEP_LIMIT_MESSAGE : 'Add step'}
        disabled={isFull}
        onPress={() => insertStep(steps.length, createNextStepDraft(steps[steps.length - 1]))}
      />
    </Section>
  );
}
