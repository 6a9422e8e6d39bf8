// Objective-C++ cannot be parsed without knowing which names are types. This stands in for the
// imports of the app's .mm files. It is no SDK header, so it proves nothing about Apple's API.
#define nil nullptr

@interface NSObject
@end
@interface NSString : NSObject
@end
@interface NSNull : NSObject
+ (id)null;
@end
@interface NSNumber : NSObject
+ (id)numberWithInt:(int)value;
@end
@interface NSArray : NSObject
+ (id)arrayWithObjects:(const id *)objects count:(unsigned long)count;
@end
@interface NSDictionary : NSObject
@end
@interface NSError : NSObject
@property NSString *localizedDescription;
@end

namespace std {
template <class T> struct shared_ptr {
  template <class U> shared_ptr(const shared_ptr<U> &);
};
template <class T, class Argument> shared_ptr<T> make_shared(Argument);
}

typedef void (^RCTPromiseResolveBlock)(id);
typedef void (^RCTPromiseRejectBlock)(NSString *, NSString *, NSError *);
@interface RCTLinkingManager : NSObject
@end
@protocol NativeSummarySpec
@end
@protocol NativeKeysSpec
@end
@interface NativeKeysSpecBase : NSObject
- (void)emitOnKey:(NSDictionary *)value;
@end

namespace facebook::react {
struct TurboModule;
struct NativeKeysSpecJSI;
struct NativeSummarySpecJSI;
struct ObjCTurboModule {
  struct InitParams {};
};
}
