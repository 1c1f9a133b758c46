import type { Translation } from './languages';

/** Recipients need no app, so the tracking page has a language that the app lacks. */
export const trackingInVietnamese: Omit<
  Translation['tracking'],
  'share' | 'shareText' | 'link' | 'switchOff' | 'switchedOff'
> = {
  title: 'Theo dõi khoản chuyển tiền',
  from: '{{name}} đã gửi cho bạn',
  states: {
    pending: 'Đang gửi',
    processing: 'Đang chuyển',
    delayed: 'Bị chậm',
    completed: 'Đã chuyển xong',
    failed: 'Không chuyển được',
    cancelled: 'Đã hủy',
    returned: 'Đã hoàn lại',
  },
  toAccount: 'Đến tài khoản có số cuối {{lastFour}}',
  expectedBy: 'Dự kiến đến chậm nhất ngày {{day}}',
  arrivedOn: 'Đã đến ngày {{day}}',
  delayedText: 'Khoản tiền đến chậm hơn dự kiến. {{name}} đã được thông báo.',
  wentBack: 'Tiền đã được hoàn lại cho {{name}}.',
  checkAgain: 'Kiểm tra lại',
  gone: 'Liên kết này không còn dùng được',
  goneText: 'Hãy nhờ người gửi cho bạn liên kết mới.',
  neverAsk: 'Bạn không bao giờ phải trả phí hay cung cấp mã để nhận khoản tiền này.',
};
