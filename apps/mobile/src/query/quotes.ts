import type { Page } from "@ips/shared/contracts/common";
import type { Quote, QuoteAnswer, QuoteDecline, QuoteStatus } from "@ips/shared/contracts/quotes";
import {
  type InfiniteData,
  type QueryKey,
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import { quotesApi } from "../api/quotes";
import { queryClient } from "./client";
import { openUpload, usePictures } from "./files";
import { keptOffline } from "./offline-cache";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite } from "./use-write";

export const quotesKey = ["quotes"];
const ownKey = [...quotesKey, "own"];
const quoteKey = (id: string | undefined): QueryKey => [...quotesKey, "detail", id];

export function useOwnQuotes(): PagedList<Quote> {
  return usePagedList({
    queryKey: ownKey,
    fetchPage: (cursor, signal) => quotesApi.page({ cursor }, signal),
    offline: true,
  });
}

export function useQuote(id: string | undefined): UseQueryResult<Quote> {
  return useQuery({
    queryKey: quoteKey(id),
    queryFn: id ? () => quotesApi.read(id) : skipToken,
    // The list's copy also lets a quote that was never opened be read offline.
    placeholderData: () =>
      queryClient
        .getQueryData<InfiniteData<Page<Quote>>>(ownKey)
        ?.pages.flatMap(({ items }) => items)
        .find((listed) => listed.id === id),
    staleTime: 0,
    ...keptOffline,
  });
}

interface QuotePhotos {
  photos: UseQueryResult<string>[];
  onOpenFile: typeof openUpload;
}

const usePhotos = (quote: Quote | undefined): QuotePhotos => ({
  photos: usePictures(quote?.photoKeys ?? []),
  onOpenFile: openUpload,
});

interface OwnQuote extends QuotePhotos {
  quote: UseQueryResult<Quote>;
  /** The quote as it stands now, by the server's calendar. */
  onCheck: () => Promise<Quote>;
}

export function useOwnQuote(id: string): OwnQuote {
  const quote = useQuote(id);
  const check = useWrite(() => quotesApi.read(id), {
    refreshes: [ownKey],
    onSuccess: (current) => queryClient.setQueryData(quoteKey(id), current),
  });
  return { quote, ...usePhotos(quote.data), onCheck: check.mutateAsync };
}

interface QuoteQueue extends QuotePhotos {
  quotes: PagedList<Quote>;
  status: QuoteStatus;
  onStatus: (status: QuoteStatus) => void;
  shown: Quote | undefined;
  onShow: (quote: Quote | undefined) => void;
  onAnswer: (answer: QuoteAnswer & { id: string }) => Promise<Quote>;
  onDecline: (decline: QuoteDecline & { id: string }) => Promise<Quote>;
}

export function useQuoteQueue(): QuoteQueue {
  const [status, onStatus] = useState<QuoteStatus>("open");
  const [shown, onShow] = useState<Quote>();
  const refreshes = [quotesKey, ["dashboard"]];
  return {
    quotes: usePagedList({
      queryKey: [...quotesKey, status],
      fetchPage: (cursor, signal) => quotesApi.page({ status, cursor }, signal),
    }),
    status,
    onStatus,
    shown,
    onShow,
    ...usePhotos(shown),
    onAnswer: useWrite(quotesApi.answer, { refreshes }).mutateAsync,
    onDecline: useWrite(quotesApi.decline, { refreshes }).mutateAsync,
  };
}
