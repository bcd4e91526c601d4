-- Responses stored by release 0.3.0 hold an ex-partner's id and pet names, which must not outlive them.
UPDATE receipts SET answer = jsonb_set(answer, '{formerCouples}', (
  SELECT jsonb_agg(jsonb_build_object(
    'endedAt', couple -> 'endedAt', 'exportableUntil', couple -> 'exportableUntil'))
  FROM jsonb_array_elements(answer -> 'formerCouples') AS couple))
WHERE jsonb_array_length(answer -> 'formerCouples') > 0;
