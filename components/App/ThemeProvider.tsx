import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {ColorSchemeContext} from '../../styles/theme';
import {usePreference} from './servicesContext';

interface ThemeProviderProps {
  children: ReactNode;
}

const ThemeProvider = ({children}: ThemeProviderProps) => {
  const theme = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
};

export default ThemeProvider;
