import { formatYen } from '#common/yen.js';

export const areaText = ({ areaM2 }) => areaM2 && `${areaM2} m²`;

export const roomSummary = (room) =>
  [room.layout, areaText(room), formatYen(room.contract?.rent ?? room.rent)].filter(Boolean).join(' · ');

export const contractSummary = ({ t, day }, { tenantLabel, startDate, endDate }) =>
  `${tenantLabel}\n${t('properties.term', { from: day(startDate), to: endDate ? day(endDate) : '' })}`;
