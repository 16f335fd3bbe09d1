export const FONTS = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  bold: 'RedditSans-Bold',
};
