export { DeferredWhileUnfocused } from './DeferredWhileUnfocused';
export * from './rootNavigation';
export type * from './routes';
export { useHardwareBack } from './useHardwareBack';
