import { Share } from 'react-native';
import { share } from '../../src/adapters/share';

test('passes a link as the message, which both platforms share', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await share.shareText('https://example.com/r/token');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://example.com/r/token' });
});

test('rejects when the share sheet cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(share.shareText('text')).rejects.toThrow('Failed to open share dialog');
});
