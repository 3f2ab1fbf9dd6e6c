import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class MockMapView extends Component<{ children: React.ReactNode }> {
    animateToRegion = mockAnimateToRegion;
    override render = () => this.props.children;
  }
  return { __esModule: true, default: MockMapView, Circle: 'Circle', Marker: 'Marker' };
});

function createMap(lat: number, badge: string) {
  return (
    <NativeMapView label="Map" circles={[]} pins={[{ id: 'depot', point: { lat, lng: -74 }, color: 'blue', badge }]} />
  );
}

test.each(['press', 'poiClick'])('reports the coordinate of a %s event', (eventName) => {
  const onPress = jest.fn();
  render(<NativeMapView label="Map" circles={[]} pins={[]} onPress={onPress} />);

  fireEvent(screen.UNSAFE_getByType(MapView), eventName, {
    nativeEvent: { coordinate: { latitude: 40.7, longitude: -74 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 40.7, lng: -74 });
});

test('keeps the camera when only a badge changes', () => {
  render(createMap(40.7, '1'));
  mockAnimateToRegion.mockClear();

  screen.rerender(createMap(40.7, '2'));

  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('follows a pin that moves', () => {
  render(createMap(40.7, '1'));

  screen.rerender(createMap(41, '1'));

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(expect.objectContaining({ latitude: expect.closeTo(41) }));
});
