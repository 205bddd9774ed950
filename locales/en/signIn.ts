export const signIn = {
  product: 'Video Desk',
  title: 'Sign in',
  lead: 'Use the account that your supervisor set up for you.',
  email: 'Email',
  password: 'Password',
  submit: 'Sign in',
  forgotten: 'Forgotten your password? A supervisor can reset it.',
  wrong: "That email and password don't match. Check both and try again.",
  problemTitle: "Sign-in didn't finish",
  expired: 'This page has expired, or the browser is blocking its cookies.',
  startAgain: 'Go back to Video Desk and sign in again.',
};
