import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

// react-native-maps as plain host elements, so that tests can read their props and fire their events.
export const Marker = 'Marker';
export const Circle = 'Circle';
export const Polyline = 'Polyline';
export const UrlTile = 'UrlTile';

export default class MapView extends Component<{ children?: ReactNode }> {
  animateCamera = jest.fn();
  animateToRegion = jest.fn();

  override render(): ReactElement {
    return <View testID="native-map" {...this.props} />;
  }
}
