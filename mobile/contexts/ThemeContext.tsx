import { createContext, useContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { PALETTES, type Scheme } from "@/constants/theme";
import { useServices } from "./ServicesContext";

export const SchemeContext = createContext<Scheme>("light");

export function ThemeProvider({ children }: { children: ReactNode }) {
  const choice = useStore(useServices().stores.preferences, ({ theme }) => theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return <SchemeContext value={choice === "system" ? system : choice}>{children}</SchemeContext>;
}

export const useScheme = () => useContext(SchemeContext);

export const usePalette = () => PALETTES[useScheme()];
