import { create as createQrSymbol } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { colors } from '@/constants/theme';

interface Props {
  value: string;
  /** The side of the image, quiet zone included. */
  size: number;
  label: string;
  errorCorrectionLevel?: 'M' | 'Q';
  /** Draws over the centre of the code. `moduleSize` is the side of one module. */
  renderOverlay?: (moduleSize: number) => ReactNode;
}

const QUIET_ZONE_MODULE_COUNT = 4;

export function QrCode({ value, size, label, errorCorrectionLevel = 'M', renderOverlay }: Props) {
  const moduleCount = useMemo(
    () => createQrSymbol(value, { errorCorrectionLevel }).modules.size,
    [value, errorCorrectionLevel],
  );
  const moduleSize = size / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { width: size, height: size }]}>
      <QrCodeSvg
        value={value}
        size={moduleSize * moduleCount}
        ecl={errorCorrectionLevel}
        color={colors.text}
        backgroundColor={colors.card}
      />
      {renderOverlay && <View style={styles.overlay}>{renderOverlay(moduleSize)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
  overlay: { position: 'absolute' },
});
