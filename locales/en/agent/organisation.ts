export const organisation = {
  none: 'None',
  name: {
    title: 'Name',
    label: "Your organisation's name",
    hint: 'Customers see it on their page and in messages.',
  },
  logo: {
    title: 'Logo',
    choose: 'Choose',
    chooseLogo: 'Choose a logo',
    remove: 'Remove',
    removeLogo: 'Remove the logo',
    removeTitle: 'Remove the logo?',
    removeMessage: "The customer's page will show your name alone.",
  },
  timeZone: {
    title: 'Time zone',
    label: 'Zone or city',
    hint: 'Such as Europe/London or New York. Your days and hours are counted in it.',
  },
  privacyUrl: {
    title: 'Privacy link',
    label: 'Address of your privacy notice',
    hint: "The customer's page links to it. Leave it empty for no link.",
  },
} as const;
