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
  hours: {
    title: 'Opening hours',
    of: 'Hours of {{name}}',
    organisation: {
      toggle: 'Keep opening hours',
      hint: 'Outside them, only appointments join the queue.',
      set: 'Set hours',
      unset: 'Always open',
    },
    skill: {
      toggle: 'Keep hours of its own',
      hint: "Otherwise it keeps the organisation's.",
      set: 'Its own hours',
      unset: "The organisation's hours",
    },
    open: 'Open now',
    closed: 'Closed',
    opens: 'Closed until {{time}}',
    howTo:
      'In {{timeZone}} time. Write 09:00–12:30, 13:30–17:00 for a break, or 22:00–06:00 for a night. An empty day is closed.',
    closedAllDay: 'Closed',
    day: {
      mon: 'Monday',
      tue: 'Tuesday',
      wed: 'Wednesday',
      thu: 'Thursday',
      fri: 'Friday',
      sat: 'Saturday',
      sun: 'Sunday',
    },
    holidays: 'Holidays',
    holidaysHint:
      'Dates such as 2027-12-25. Each is closed from midnight to midnight.',
    openOnHolidays: "Open on the organisation's holidays",
  },
  privacyUrl: {
    title: 'Privacy link',
    label: 'Address of your privacy notice',
    hint: "The customer's page links to it. Leave it empty for no link.",
  },
} as const;
