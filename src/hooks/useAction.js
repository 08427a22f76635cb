import {useRef, useState} from 'react';

/** Runs `task` one at a time and keeps its failure. `run` resolves with whether it succeeded. */
export default function useAction(task) {
  const running = useRef(false);
  const [state, setState] = useState({busy: false, error: null});

  async function run(...args) {
    if (running.current) {
      return false;
    }
    running.current = true;
    setState({busy: true, error: null});
    try {
      await task(...args);
      setState({busy: false, error: null});
      return true;
    } catch (error) {
      setState({busy: false, error});
      return false;
    } finally {
      running.current = false;
    }
  }

  const clearError = () => setState(({busy}) => ({busy, error: null}));
  return {...state, run, clearError};
}
