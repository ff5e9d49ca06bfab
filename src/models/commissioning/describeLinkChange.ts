import type { DeviceLink, LinkChange, LinkRole } from '../schema/linkChange';
import { formatBusConfig } from '../schema/serialConfig';
import { formatCsvLine, formatCsvHeader } from '../text/csvRows';
import { escapeSpreadsheetText } from '../text/spreadsheetText';
import { formatDateTime } from '../text/timeText';
import { describeDeviceLink } from './deviceLink';
import { WRITE_STATUS_NAMES } from './writeStatus';

const LINK_ROLE_NAMES: Record<LinkRole, string> = {
  slaveId: 'Slave ID',
  baudRate: 'Baud rate',
  parity: 'Parity',
};

const RESULT_NAMES: Record<LinkChange['result'], string> = {
  changed: 'Changed',
  needsRestart: 'Needs a restart',
  incomplete: 'Not changed',
  notFound: 'Not found',
  interrupted: 'Interrupted',
};

const CSV_TITLES = [
  'Profile',
  'Serial number',
  'Old ID',
  'Old settings',
  'New ID',
  'New settings',
  'Result',
  'Writes',
];

export function getLinkResultName({ result, writes }: LinkChange): string {
  const statuses = result === 'incomplete' ? writes.map(({ status }) => status) : [];
  if (statuses.includes('written')) {
    return 'Partly changed';
  }
  // An unconfirmed write can still take effect at the next restart.
  return statuses.includes('unconfirmed') ? WRITE_STATUS_NAMES.unconfirmed : RESULT_NAMES[result];
}

/** Returns text such as "Slave ID: written. Baud rate: not written." */
function describeWrites({ writes }: LinkChange): string {
  return writes
    .map(
      ({ role, status }) =>
        `${LINK_ROLE_NAMES[role]}: ${WRITE_STATUS_NAMES[status].toLowerCase()}.`,
    )
    .join(' ');
}

export function describeLinkResult(change: LinkChange): string {
  const linkText = describeDeviceLink(change.foundLink ?? change.newLink, change.isOverBle);
  switch (change.result) {
    case 'changed':
      return `The device now answers as ${linkText}.`;
    case 'needsRestart':
      return `The device has the new values, but still answers as ${linkText}. Switch it off and on.`;
    case 'incomplete':
      return `${describeWrites(change)} The device answers as ${linkText}.`;
    case 'notFound':
      return `${describeWrites(change)} The device gave no valid response at the new or the old settings. Switch it off and on, or look for it with Find devices.`;
    case 'interrupted':
      return `${describeWrites(change)} Check again to see where the device answers.`;
  }
}

export function formatLinkChangesCsv(changes: LinkChange[]): string {
  const rows = changes.map((change) => {
    const formatLink = (link: DeviceLink): string[] => [
      String(link.slaveId),
      change.isOverBle ? '' : formatBusConfig(link),
    ];
    return [
      formatDateTime(change.ts),
      change.profileName,
      change.serialNumber ?? '',
      ...formatLink(change.oldLink),
      ...formatLink(change.newLink),
      getLinkResultName(change),
      describeWrites(change),
    ].map(escapeSpreadsheetText);
  });
  return formatCsvHeader(CSV_TITLES) + rows.map(formatCsvLine).join('');
}
