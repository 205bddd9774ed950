import { Component, createElement } from 'react';

export const postedToPage: string[] = [];

const Commands = {
  postMessage: (_view: unknown, json: string) => postedToPage.push(json),
};

/** A class, because the test renderer gives a host component no ref to send commands to. */
class NativeWebView extends Component {
  render() {
    return createElement('RNCWebView', this.props);
  }
}

export const nativeWebView = {
  __esModule: true,
  default: NativeWebView,
  Commands,
};
