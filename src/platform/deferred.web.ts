import { onDemand } from './onDemand.web';

export const AdminScreen = onDemand(
  async () => (await import('../screens/AdminScreen')).AdminScreen,
);
export const ContactsScreen = onDemand(
  async () => (await import('../screens/ContactsScreen')).ContactsScreen,
);
export const ContactEditScreen = onDemand(
  async () => (await import('../screens/ContactEditScreen')).ContactEditScreen,
);
export const Workstation = onDemand(
  async () => (await import('../components/shell/Workstation')).Workstation,
);
export const ItemViewer = onDemand(
  async () => (await import('../components/share/ItemViewer')).ItemViewer,
);
export const Invite = onDemand(
  async () => (await import('../components/party/Invite')).Invite,
);
export const LinksScreen = onDemand(
  async () => (await import('../screens/LinksScreen')).LinksScreen,
);
export const PeopleScreen = onDemand(
  async () => (await import('../screens/PeopleScreen')).PeopleScreen,
);
export const AuditScreen = onDemand(
  async () => (await import('../screens/AuditScreen')).AuditScreen,
);
