import { useQuery } from '@tanstack/react-query';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { applyUnsentMedalWrites, createMedalsQuery } from '../services/index.js';

export function useMedals() {
  const { data: medals = [] } = useQuery(createMedalsQuery(useAccount().api));
  return applyUnsentMedalWrites(medals, useWaitingWritesOfKind('medals.'));
}
