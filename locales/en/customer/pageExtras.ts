/** More of the `page` namespace, for the parts that load on demand. */
export const pageExtras = {
  callBackAddress: 'Your mobile number or email',
  callBackHint:
    'When an agent calls, a link to the video call comes here. Start a number with its country code.',
  askForCallBack: 'Ask for a call-back',
  transferToAgent: 'Transferring the call to {{name}}…',
  transferWithAgent: 'Bringing {{name}} into the call…',
  transferWithSkill: 'Finding someone from {{name}} to join the call…',
  transferToSkill:
    'Transferring the call to {{name}}. Please stay on this page.',
  chat: 'Chat',
  share: 'Share',
  cobrowse: 'Co-browse',
  withBadge_one: '{{label}}, {{count}} new',
  withBadge_other: '{{label}}, {{count}} new',
  photo: {
    question: '{{name}} would like to take a photo with your camera.',
    kept: 'Everyone in the call can open it, and it is kept with the call’s record.',
    allow: 'Take the photo',
    decline: 'No',
    taking: 'Hold still. Taking the photo…',
    sent: 'The photo was sent.',
    failed:
      "The photo couldn't be taken or sent. Check that your camera is on.",
  },
  sharingScreen: 'Everyone in the call can see your screen.',
  stopSharing: 'Stop',
  somethingShown: 'There is something for you to look at.',
  look: 'Show',
  // The build puts this in a script of its own.
  oldBrowser:
    'This browser is too old for video calls. Update it, or open this page in a recent Safari, Chrome, Edge or Firefox.',
};
