export const desk = {
  signIn: {
    intro: 'Sign in to take video calls for your organisation.',
    server: 'Server address',
    serverExample: 'desk.example.com',
    button: 'Sign in with your organisation',
    version: 'Version {{version}}',
    invalid:
      'Enter the address that your supervisor gave you, such as desk.example.com.',
    insecure:
      'The address must start with https://. Video and sign-in need it.',
    problem: {
      expired:
        'Your sign-in has ended. Sign in again. Any unsent notes are kept for you.',
      deactivated:
        'You were signed out because a supervisor deactivated your account.',
      notAnAgent: "Your account isn't set up as an agent",
      unreachable:
        "Can't reach the server. Check its address and your connection, then try again.",
      refused: 'Sign-in was refused. Try again, or ask your supervisor.',
    },
  },
  signOut: {
    unsentTitle: 'Sign out with unsent notes?',
    unsent_one:
      "Your notes for 1 call haven't been sent. They stay on this device until you sign in here again.",
    unsent_other:
      "Your notes for {{count}} calls haven't been sent. They stay on this device until you sign in here again.",
    unsentConfirm: 'Sign out anyway',
    everywhereTitle: 'Sign out everywhere?',
    everywhere:
      'You are signed out on this device and every other one, even from a call.',
    everywhereConfirm: 'Sign out of all devices',
  },
  tabs: {
    Home: 'Home',
    Admin: 'Admin',
    Settings: 'Settings',
    Queue: 'Queue',
    Recent: 'Recent',
    Contacts: 'Contacts',
  },
  status: {
    label: 'Your status',
    changing: 'Changing your status…',
    goAvailable: 'Go Available',
    hint: {
      available: 'Calls for your skills will ring here.',
      busy: "Calls won't ring while you are Busy.",
      away: "Calls won't ring while you are Away.",
      offline: 'Go Available to take calls.',
      wrapup: 'Finish your wrap-up to take the next call.',
    },
    reason: {
      supervisor: 'A supervisor set you to Away.',
      missed_offers: 'You were set to Away after two missed calls in a row.',
      connection_lost:
        'You were set to Offline because your connection was lost.',
      devices:
        'You were set to Away because your camera or microphone was blocked or unplugged.',
      background:
        "You were set to Away because calls can't ring while the app is in the background.",
    },
    offline: "You're offline, so calls can't reach you. Reconnecting…",
    serverDown:
      "Can't reach the server, so calls can't reach you. This device still has a network. Reconnecting…",
    unsent:
      "Your notes for {{name}} are kept on this device, and will sync once you're back online.",
    next: {
      title: 'Status after this call',
      button: '{{now}}, then {{next}}. Choose your status after this call',
      away: 'then Away',
    },
    finishWrapUp: 'Finish wrap-up',
  },
  devices: {
    choose: {
      microphone: 'Choose microphone and speaker',
      camera: 'Choose camera',
    },
    microphone: 'Microphone',
    speaker: 'Speaker',
    camera: 'Camera',
    default: 'System default',
    noMicrophone:
      'Your microphone is missing or in use. Connect one to go Available',
    noCamera: "No camera was found, so callers won't see you",
  },
  skills: {
    label: 'Your skills',
    level: '{{name}} · level {{level}}',
    none: 'You have no skills yet, so no calls are routed to you. Ask a supervisor to add one.',
  },
  queue: {
    title: 'Waiting calls',
    empty: 'No one is waiting',
    emptyHint: 'Calls for your skills appear here as they come in.',
    priority: {
      normal: 'Normal priority',
      raised: 'High priority · {{priority}}',
    },
    ringing: 'Ringing',
    disconnected: 'Disconnected',
    callerDisconnected: '{{name}} is reconnecting, and keeps their place',
    offline: 'No connection',
    offlineHint: 'Waiting calls will show again once you are back online.',
  },
  permissions: {
    camera:
      "Camera access is off. You can't go Available or be seen until you allow it.",
    microphone:
      "Microphone access is off. You can't go Available or be heard until you allow it.",
    both: "Camera and microphone access is off. You can't go Available until you allow both.",
    blocked: 'Allow the camera and microphone to go Available',
    notifications:
      "Notifications are off, so you may miss calls while you're in another window or app.",
    browserTitle: "Allow access in your browser's settings",
    browserSteps:
      'Select the icon at the left of the address bar. Set Camera, Microphone and Notifications to Allow, then come back here.',
  },
  awayNotice: {
    title: 'You are now Away',
    body: "Calls can't ring while Video Desk is in the background. Open it to go Available.",
    category: 'Status changes',
  },
  elsewhere: {
    replaced: {
      title: "You're working on another device",
      hint: 'Calls ring on one device at a time, and the newest has taken over.',
      action: 'Use this device',
    },
    in_call_elsewhere: {
      title: "You're in a call on another device",
      hint: 'Move it here? The other device will leave the call, and this camera will turn on.',
      action: 'Move the call here',
    },
    signOut: 'Sign out of this device',
  },
  log: {
    title: 'Connection log',
    hint: 'Requests, connection and call events. It holds no names, notes, chat or tokens.',
    clear: 'Clear',
    copy: 'Copy the log',
    empty: 'Nothing logged yet',
  },
  crash: {
    title: 'Something went wrong',
    hint: 'Your notes are kept.',
  },
} as const;
