import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { describeFailedRead } from '../../models/monitor/describeWrite';
import type { ValueBlock } from '../../models/values/valueBlock';
import { AppButton } from '../common/AppButton';
import { FieldError } from '../form/FieldError';

const LONGER_READS = [
  { quantity: 2, label: 'Read 2 registers, for 32-bit types' },
  { quantity: 4, label: 'Read 4 registers, for 64-bit types' },
];

interface Props {
  block: ValueBlock;
  onRead: (block: ValueBlock) => void;
}

/** Reads from the block's address again, with enough registers for the types that it is too short for. */
export function LongerReadOffer({ block, onRead }: Props): ReactElement | null {
  const { requestQueue } = useServices();
  const [isWaiting, setIsWaiting] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const { slaveId, fc, address, values } = block;
  const reads = LONGER_READS.filter(
    ({ quantity }) => quantity > values.length && address + quantity <= ADDRESS_COUNT,
  );

  async function readRegisters(quantity: number): Promise<void> {
    setError(null);
    setIsWaiting(true);
    const result = await requestQueue.send({ slaveId, fc, address, quantity, values: null });
    setIsWaiting(false);
    if (result.status === 'ok') {
      onRead({ ...block, values: result.data });
    } else {
      setError(describeFailedRead(result));
    }
  }

  return reads.length === 0 ? null : (
    <View>
      {reads.map(({ quantity, label }) => (
        <AppButton
          key={quantity}
          variant="text"
          label={label}
          disabled={isWaiting}
          onPress={() => void readRegisters(quantity)}
          style={styles.button}
        />
      ))}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -10 } });
