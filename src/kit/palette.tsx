import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useCSSVariable } from 'uniwind';
import { COLOR_NAMES, type ColorName } from './theme';

const VARIABLES = COLOR_NAMES.map(name => `--color-${name}`);

const PaletteContext = createContext<readonly (string | number | undefined)[]>([]);

/** Reads the colours once for each theme. In a browser every reading makes the page work out its styles. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactElement {
  return <PaletteContext value={useCSSVariable(VARIABLES)}>{children}</PaletteContext>;
}

/** A colour of global.css, for components that take no class names. It follows light and dark. */
export function useColor(name: ColorName): string {
  return use(PaletteContext)[COLOR_NAMES.indexOf(name)] as string;
}
