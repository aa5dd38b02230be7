import { HttpTransportType, HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import { onTestFinished } from 'vitest';

/** Connects the real SignalR client, and records its events and its reconnections. */
export async function connectHubClient(baseUrl, token) {
  const connection = new HubConnectionBuilder()
    .withUrl(`${baseUrl}/hub/requests`, {
      accessTokenFactory: () => token,
      skipNegotiation: true,
      transport: HttpTransportType.WebSockets,
    })
    .withAutomaticReconnect({ nextRetryDelayInMilliseconds: () => 50 })
    .configureLogging(LogLevel.None)
    .build();
  const hubClient = { connection, events: [], reconnectCount: 0 };
  connection.on('requestStatusChanged', (event) => {
    hubClient.events.push(event);
  });
  connection.onreconnected(() => (hubClient.reconnectCount += 1));

  await connection.start();
  onTestFinished(() => connection.stop());
  return hubClient;
}
