/** Only the device adapter imports this file: react-native-maps needs native code. */
import {type ReactNode, useEffect, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker, type Region} from 'react-native-maps';

import {BandPolygons, DaySidePolygons} from 'components/map/NativePolygons';
import {getHemisphere, type Hemisphere, HEMISPHERES} from 'domain/map/projection';
import {VIEW_RANGE} from 'domain/ovalView';
import {type Coordinates, KM_PER_DEGREE} from 'domain/sphere';
import type {NativeMapProps} from 'services/map';
import {PALETTE} from 'theme/colors';
import {GOOGLE_MAP_STYLE, MAP_COLORS} from 'theme/map';
import {clampValue} from 'utils/math';

const VIEW_RANGE_METERS = VIEW_RANGE * KM_PER_DEGREE * 1000;
/** The region's center lies poleward of the pin, where the oval is, and its edge stays below 85°. */
const REGION_DEGREES = {latSpan: 28, lonSpan: 44, polewardShift: 4, maxCenterLat: 68};
const PIN_SIZE = 18;

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2.5,
    borderColor: MAP_COLORS.pinOutline,
    backgroundColor: MAP_COLORS.pin,
  },
});

function createRegion({lat, lon}: Coordinates): Region {
  return {
    latitude: clampValue(
      lat + Math.sign(lat) * REGION_DEGREES.polewardShift,
      -REGION_DEGREES.maxCenterLat,
      REGION_DEGREES.maxCenterLat,
    ),
    longitude: lon,
    latitudeDelta: REGION_DEGREES.latSpan,
    longitudeDelta: REGION_DEGREES.lonSpan,
  };
}

function findVisibleHemispheres({latitude, latitudeDelta}: Region): readonly Hemisphere[] {
  return Math.abs(latitude) < latitudeDelta / 2 ? HEMISPHERES : [getHemisphere({lat: latitude, lon: 0})];
}

export function NativeMap({
  getOval,
  ovalKey,
  time,
  pin,
  label,
  insets,
  isStale,
  recenterCount,
}: NativeMapProps): ReactNode {
  const {lat, lon} = pin;
  const mapRef = useRef<MapView>(null);
  const isMapReady = useRef(false);
  const region = useMemo(() => createRegion({lat, lon}), [lat, lon]);
  const [hemispheres, setHemispheres] = useState(findVisibleHemispheres(region));
  const center = {latitude: lat, longitude: lon};

  useEffect(() => {
    if (isMapReady.current) {
      mapRef.current?.animateToRegion(region);
    }
  }, [region, recenterCount]);

  function handleMapReady(): void {
    isMapReady.current = true;
  }

  function handleRegionChangeComplete(newRegion: Region): void {
    setHemispheres(findVisibleHemispheres(newRegion));
  }

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      // The padding keeps the provider's logo and legal link clear of the player.
      mapPadding={{...insets, left: 8, right: 8}}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle="dark"
      customMapStyle={GOOGLE_MAP_STYLE}
      loadingEnabled
      loadingBackgroundColor={MAP_COLORS.ocean}
      loadingIndicatorColor={PALETTE['text.muted']}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}>
      <DaySidePolygons time={time} />
      {hemispheres.map(hemisphere => (
        <BandPolygons key={hemisphere} oval={getOval(hemisphere)} isStale={isStale} />
      ))}
      <Circle
        // A new key adds the circle again after the bands have changed, which keeps it above them on Apple Maps.
        key={Platform.OS === 'ios' ? `${ovalKey}:${isStale}` : undefined}
        center={center}
        radius={VIEW_RANGE_METERS}
        strokeColor={MAP_COLORS.viewRange}
        strokeWidth={1.2}
        lineDashPattern={[4, 4]}
        zIndex={10}
      />
      <Marker coordinate={center} anchor={{x: 0.5, y: 0.5}}>
        <View style={styles.pin} />
      </Marker>
    </MapView>
  );
}
