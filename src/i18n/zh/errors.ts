import type { errors as english } from '../en/errors';
import type { ChineseTranslation } from '../types';

export const errors: ChineseTranslation<typeof english> = {
  offline: '已离线。请联网后重试。',
  unreachable: '服务器没有响应。请检查网络后重试。',
  unexpected: '出了点问题，请重试。',
  field: {
    required: '请填写此项。',
    invalid: '格式不正确。',
    too_short: '内容太短。',
    too_long: '内容太长。',
    too_many: '数量太多。',
    out_of_range: '超出了允许的范围。',
    email_taken: '这个邮箱已经注册过了。',
    password_too_common: '这个密码太容易被猜到。',
    invite_code_not_found: '邀请码有误或已过期。',
    future_date: '请选择今天或更早的日期。',
  },
  api: {
    not_authenticated: '请重新登录。',
    invalid_credentials: '邮箱或密码不正确。',
    invalid_refresh_token: '请重新登录。',
    no_family: '你已不在这个家庭中。',
    forbidden: '你没有权限这样做。',
    not_found: '该内容已被删除。',
    already_in_family: '你已经加入了一个家庭。',
    ownership_not_transferred: '请先把管理员身份转让给其他成员。',
    family_has_members: '家庭中还有其他成员，无法删除。',
    request_too_large: '内容太大，无法保存。',
    validation_failed: '服务器未接受这些内容。',
    throttled: '尝试次数过多，请过几分钟再试。',
    server_error: '服务器出了问题，请重试。',
  },
};
