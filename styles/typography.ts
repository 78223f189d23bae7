import { StyleSheet } from 'react-native';

/** A family for each weight: phones ignore or fake `fontWeight` on these. */
export const fonts = {
  regular: 'MonaSans-Regular',
  semiBold: 'MonaSans-SemiBold',
  bold: 'MonaSans-Bold',
} as const;

export const fontFiles = {
  [fonts.regular]: require('../assets/fonts/MonaSans-Regular.ttf'),
  [fonts.semiBold]: require('../assets/fonts/MonaSans-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/MonaSans-Bold.ttf'),
};

export const textStyles = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  name: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
});
