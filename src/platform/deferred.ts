// What a browser fetches on demand. A tablet has it all in its bundle.
// What an agent needs while offline, such as wrap-up and Settings, does not belong here.
export { AdminScreen } from '../screens/AdminScreen';
export { ContactsScreen } from '../screens/ContactsScreen';
export { ContactEditScreen } from '../screens/ContactEditScreen';
export { Workstation } from '../components/shell/Workstation';
export { ItemViewer } from '../components/share/ItemViewer';
export { Invite } from '../components/party/Invite';
export { LinksScreen } from '../screens/LinksScreen';
export { PeopleScreen } from '../screens/PeopleScreen';
export { AuditScreen } from '../screens/AuditScreen';
