// The browser build talks to our server alone, as its content security policy demands.
export function startCrashReports(): void {}

export function reportCrash(): void {}
