import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { PALETTES } from '../constants/palette';

const createVariables = palette =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([role, color]) => [`--${role}`, color]),
    ),
  );

const VARIABLES = {
  light: createVariables(PALETTES.light),
  dark: createVariables(PALETTES.dark),
};

const ThemeContext = createContext('light');

/** Applies a palette to the colour classes and `useColors` calls inside it. */
export const ThemeView = ({ scheme, children }) => (
  <ThemeContext.Provider value={scheme}>
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  </ThemeContext.Provider>
);

export const useScheme = () => useContext(ThemeContext);

/** For SVG and other props that cannot take a class. */
export const useColors = () => PALETTES[useScheme()];
