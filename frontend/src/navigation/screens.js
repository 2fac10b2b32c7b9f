import chat from '../features/chat/screens';
import documents from '../features/documents/screens';
import properties from '../features/properties/screens';
import reports from '../features/reports/screens';
import requests from '../features/requests/screens';
import settings from '../features/settings/screens';
import imports from '../manager/imports/screens';
import managerOwners from '../manager/owners/screens';
import managerProperties from '../manager/properties/screens';
import managerReports from '../manager/reports/screens';
import managerRequests from '../manager/requests/screens';
import owner from '../owner/screens';

// Each area exports `{RouteName: {component, path}}`. A name in `tabs.js` is a tab, and the rest go on the stack.
const shared = { ...chat, ...documents, ...properties, ...reports, ...requests, ...settings };

export const SCREENS = {
  owner: { ...shared, ...owner },
  manager: {
    ...shared,
    ...imports,
    ...managerOwners,
    ...managerProperties,
    ...managerReports,
    ...managerRequests,
  },
};
