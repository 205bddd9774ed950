export type DirectoryTables = {
  contacts: {
    id: string;
    ownerAgentId: string;
    kind: 'customer' | 'associate' | 'partner';
    name: string;
    callAddress: string;
  };
};
