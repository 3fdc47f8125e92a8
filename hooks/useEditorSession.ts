import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { type EditorRequest, openEditorSession, type SessionState } from '@/stores/editor/session';

/** Keeps an editor open for the life of the component, which must be remounted for another request. */
export function useEditorSession(initialRequest: EditorRequest): { state: SessionState; retry: () => void } {
  const services = useServices();
  const stores = useStores();
  const [request, setRequest] = useState(initialRequest);
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  useEffect(() => openEditorSession(services, stores, request, setState), [services, stores, request]);

  function retry(): void {
    if (state.status !== 'failed') return;
    setRequest({ ...request, projectId: state.projectId });
    setState({ status: 'loading' });
  }

  return { state, retry };
}
