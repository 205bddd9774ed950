export { cobrowseStrings as cobrowse } from '../../../client/cobrowse/strings';
