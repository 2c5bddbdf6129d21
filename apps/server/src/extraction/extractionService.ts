import type { ExtractionResponse, ExtractionResult, ImageEvidence, Money } from '@inventory/core';
import { getUserDate } from '../accounts/userDate';
import { getUser, type User } from '../accounts/userRepository';
import { validatePdfType } from '../attachments/fileContents';
import type { Dependencies } from '../dependencies';
import { findMarketPrices, type MarketPriceDependencies } from '../valuation/marketPriceService';
import { throwApiError } from './throwApiError';

export type ExtractionDependencies = MarketPriceDependencies &
  Pick<Dependencies, 'clock' | 'database' | 'itemExtractor' | 'rateLimiter'>;

async function findSuggestedPrice(
  dependencies: ExtractionDependencies,
  user: User,
  { items: [item], currency }: ExtractionResult,
): Promise<Money | null> {
  if (item?.unitPriceMinor !== null) {
    return null;
  }
  const names = item.modelNumber === undefined ? [item.name] : [item.name, item.modelNumber];
  const products = names.map((name) => ({ name, brand: item.brand ?? null, currency }));
  const today = getUserDate(user, dependencies.clock.getNow());
  const marketPrice = (await findMarketPrices(dependencies, products, today)).find(Boolean);
  return marketPrice ? { amountMinor: marketPrice.amountMinor, currency } : null;
}

export async function extractImage(
  dependencies: ExtractionDependencies,
  userId: string,
  evidence: ImageEvidence,
): Promise<ExtractionResponse> {
  const user = await getUser(dependencies.database, userId);
  const result = await dependencies.itemExtractor
    .extractFromImage(evidence, { homeCurrency: user.homeCurrency })
    .catch(throwApiError);
  const suggestedPrice =
    evidence.mode === 'item' ? await findSuggestedPrice(dependencies, user, result) : null;
  return { result, suggestedPrice };
}

export async function extractPdf(
  { database, itemExtractor }: ExtractionDependencies,
  userId: string,
  pdfBytes: Buffer,
): Promise<ExtractionResponse> {
  validatePdfType(pdfBytes);
  const { homeCurrency } = await getUser(database, userId);
  const result = await itemExtractor
    .extractFromPdf(pdfBytes, { homeCurrency })
    .catch(throwApiError);
  return { result, suggestedPrice: null };
}
