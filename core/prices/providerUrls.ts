export const COINBASE_URL = "https://api.exchange.coinbase.com";
export const COINBASE_WEB_SOCKET_URL = "wss://ws-feed.exchange.coinbase.com";
export const YAHOO_URL = "https://query1.finance.yahoo.com";
