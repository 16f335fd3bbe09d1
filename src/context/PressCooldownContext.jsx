import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../constants/limits';

// Separate contexts, so that a press does not re-render every control.
const IsCoolingDownContext = createContext(false);
const StartCooldownContext = createContext(null);

/** Tracks the interval after a press in which another would be a double tap. */
export const PressCooldownProvider = ({ children }) => {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const timerRef = useRef(null);

  const startCooldown = useCallback(() => {
    setIsCoolingDown(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => setIsCoolingDown(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
  }, []);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return (
    <StartCooldownContext.Provider value={startCooldown}>
      <IsCoolingDownContext.Provider value={isCoolingDown}>
        {children}
      </IsCoolingDownContext.Provider>
    </StartCooldownContext.Provider>
  );
};

export const useIsCoolingDown = () => useContext(IsCoolingDownContext);

export const useStartCooldown = () => useContext(StartCooldownContext);
