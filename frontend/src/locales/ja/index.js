import shared from '#common/locales/ja.js';
import app from './app';
import board from './board';
import chat from './chat';
import documents from './documents';
import entry from './entry';
import files from './files';
import home from './home';
import imports from './imports';
import owners from './owners';
import properties from './properties';
import reports from './reports';
import requests from './requests';
import settings from './settings';

export default {
  ...shared,
  app,
  board,
  chat,
  documents,
  entry,
  files,
  home,
  imports,
  owners,
  properties,
  reports,
  requests,
  settings,
};
